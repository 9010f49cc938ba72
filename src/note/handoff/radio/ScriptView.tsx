import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { RadioScript, ScriptSection } from '../../../reports/radio/radioScript';
import { Card } from '../../../ui/Card';
import { ListContent } from '../../../ui/ScrollContent';
import { Text } from '../../../ui/Text';

function SummaryCard({ title, headerLine, summaryLines }: RadioScript): ReactElement {
  return (
    <Card tone="deep" className="gap-1 px-4 py-3.5">
      <Text role="heading" variant="label" color="onDeepAccent">
        {title}
      </Text>
      {headerLine !== '' && <Text color="onDeepSecondary">{headerLine}</Text>}
      {summaryLines.map((line, index) => (
        <Text key={index} variant="handoff" color="onDeep">
          {line}
        </Text>
      ))}
    </Card>
  );
}

function SectionView({ heading, lines }: ScriptSection): ReactElement {
  return (
    <View className="gap-0.5">
      <Text role="heading" color="textSecondary">
        {heading}
      </Text>
      {lines.map((line, index) => (
        <Text key={index} variant="handoff">
          {line}
        </Text>
      ))}
    </View>
  );
}

interface ScriptViewProps {
  script: RadioScript;
  /** Controls and notices above the script. They scroll with it. */
  children?: ReactNode;
}

export function ScriptView({ script, children }: ScriptViewProps): ReactElement {
  return (
    <ListContent
      gap={14}
      data={script.sections}
      renderItem={({ item }) => <SectionView {...item} />}
      ListHeaderComponent={
        <View className="gap-2.5">
          {children}
          <SummaryCard {...script} />
        </View>
      }
    />
  );
}
