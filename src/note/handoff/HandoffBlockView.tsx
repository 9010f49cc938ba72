import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldList, FieldView } from './FieldView';
import { ReportNotice } from './ReportNotice';
import { VitalsTable } from './VitalsTable';
import { strings } from '../../i18n/en';
import type { HandoffBlock } from '../../reports/handoffModel';
import { Card, GroupedListRow } from '../../ui/Card';
import { GroupHeading } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { BodyFigure } from '../exam/BodyFigure';

function SoapHeading({ letter, title }: { letter: string | null; title: string }): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <View className="mt-3 flex-row items-center gap-3">
      {letter && !isLargeText && (
        <View
          aria-hidden
          className="h-10 w-10 items-center justify-center rounded-full bg-accentSubtle"
        >
          <Text variant="heading" color="accent">
            {letter}
          </Text>
        </View>
      )}
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
    </View>
  );
}

interface HandoffBlockViewProps {
  block: HandoffBlock;
  /** Consecutive blocks of fields share one card. These say where in it the block is. */
  isFirstInCard: boolean;
  isLastInCard: boolean;
}

export function HandoffBlockView({
  block,
  isFirstInCard,
  isLastInCard,
}: HandoffBlockViewProps): ReactElement {
  const { isNarrow } = useLayout();
  switch (block.kind) {
    case 'notice':
      return <ReportNotice message={block.message} />;
    case 'heading':
      return <SoapHeading letter={block.letter} title={block.title} />;
    case 'emptySection':
      return (
        <Card className="px-4 py-3.5">
          <Text variant="input" color="textSecondary">
            {strings.handoff.nothingRecorded}
          </Text>
        </Card>
      );
    case 'patient':
      return (
        <Card tone="deep" className="gap-2.5 px-4 py-3.5">
          <Text variant="title" color="onDeep">
            {block.name.value}
          </Text>
          <FieldList fields={block.fields} tone="deep" />
        </Card>
      );
    case 'ongoing':
      return (
        <Card tone="subtle" className="flex-row items-center gap-3 px-4 py-3">
          {!isNarrow && <Icon icon={Timer} color="accent" size={24} />}
          <FieldView {...block.field} tone="subtle" />
        </Card>
      );
    case 'fields':
      return (
        <GroupedListRow isFirst={isFirstInCard} isLast={isLastInCard}>
          <View className="py-3">
            <FieldList fields={block.fields} />
          </View>
        </GroupedListRow>
      );
    case 'vitals':
      return <VitalsTable headings={block.headings} rows={block.rows} />;
    case 'bodyFigure':
      return (
        <View className="gap-2 pt-1.5">
          <GroupHeading>{strings.sections.exam}</GroupHeading>
          <Card className="px-2 py-3">
            <BodyFigure exam={block.exam} />
          </Card>
        </View>
      );
  }
}
