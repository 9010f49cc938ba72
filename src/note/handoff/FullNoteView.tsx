import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { FieldList } from './FieldView';
import { useHandoffInput } from './useHandoffInput';
import { useSetsPerTable, VitalsTable } from './VitalsTable';
import { getScreenNotation } from '../../formatting/formatVitals';
import { strings } from '../../i18n/en';
import { buildFullNote } from '../../reports/fullNote';
import type { HandoffBlock } from '../../reports/handoffModel';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { ListContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { BodyFigure } from '../exam/BodyFigure';

function splitVitalsTables(blocks: HandoffBlock[], setsPerTable: number): HandoffBlock[] {
  return blocks.flatMap((block): HandoffBlock[] => {
    if (block.kind !== 'vitals') return [block];
    return Array.from({ length: Math.ceil(block.rows.length / setsPerTable) }, (_, index) => ({
      ...block,
      rows: block.rows.slice(index * setsPerTable, (index + 1) * setsPerTable),
    }));
  });
}

function SectionHeading({ letter, title }: { letter: string | null; title: string }): ReactElement {
  return (
    <View className="mt-2 flex-row items-center gap-3">
      {letter && (
        <View
          aria-hidden
          className="min-h-10 min-w-10 items-center justify-center rounded-full bg-accentSubtle"
        >
          <Text variant="heading" color="accent">
            {letter}
          </Text>
        </View>
      )}
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      <View className="h-px flex-1 bg-divider" />
    </View>
  );
}

const BlockView = memo(function BlockView({ block }: { block: HandoffBlock }): ReactElement {
  switch (block.kind) {
    case 'notice':
      return <Notice message={block.message} />;
    case 'heading':
      return <SectionHeading letter={block.letter} title={block.title} />;
    case 'gap':
      return (
        <Text variant="handoff" color="textSecondary">
          {strings.handoff.nothingRecorded}
        </Text>
      );
    case 'fields':
      return <FieldList fields={block.fields} />;
    case 'vitals':
      return <VitalsTable headings={block.headings} rows={block.rows} />;
    case 'bodyFigure':
      return (
        <Card className="px-2 py-3">
          <BodyFigure exam={block.exam}>
            <Text role="heading" variant="label">
              {strings.sections.exam}
            </Text>
          </BodyFigure>
        </Card>
      );
  }
});

export function FullNoteView({ header }: { header: ReactElement }): ReactElement {
  const input = useHandoffInput(getScreenNotation);
  const setsPerTable = useSetsPerTable();
  const blocks = splitVitalsTables(buildFullNote(input), setsPerTable);
  return (
    <ListContent
      gap={12}
      data={blocks}
      initialNumToRender={6}
      renderItem={({ item }) => <BlockView block={item} />}
      ListHeaderComponent={header}
    />
  );
}
