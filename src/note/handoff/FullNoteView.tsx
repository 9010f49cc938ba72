import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HandoffBlockView } from './HandoffBlockView';
import { useHandoffInput } from './useHandoffInput';
import { useSetsPerTable } from './VitalsTable';
import { getScreenNotation } from '../../formatting/vitalsNotation';
import { buildFullNote } from '../../reports/fullNote';
import type { HandoffBlock } from '../../reports/handoffModel';
import { ListContent } from '../../ui/ScrollContent';

/** Enough blocks to fill the first screen. */
const INITIAL_BLOCK_COUNT = 6;
/** A vitals table mounts about 100 views, and a tap waits for the batch that is rendering. */
const BLOCKS_PER_BATCH = 2;

/** Only the first table can have fewer sets, so that the latest sets are side by side. */
function splitVitalsTables(blocks: HandoffBlock[], setsPerTable: number): HandoffBlock[] {
  return blocks.flatMap((block): HandoffBlock[] => {
    if (block.kind !== 'vitals') return [block];
    const tables: HandoffBlock[] = [];
    for (let end = block.rows.length; end > 0; end -= setsPerTable)
      tables.push({ ...block, rows: block.rows.slice(Math.max(0, end - setsPerTable), end) });
    return tables.reverse();
  });
}

export function FullNoteView(): ReactElement {
  const input = useHandoffInput(getScreenNotation);
  const setsPerTable = useSetsPerTable();
  const blocks = splitVitalsTables(buildFullNote(input), setsPerTable);
  const continuesCard = (index: number): boolean =>
    blocks[index]?.kind === 'fields' && blocks[index - 1]?.kind === 'fields';

  return (
    <ListContent
      gap={0}
      data={blocks}
      initialNumToRender={INITIAL_BLOCK_COUNT}
      maxToRenderPerBatch={BLOCKS_PER_BATCH}
      renderItem={({ item, index }) => (
        <View className={index === 0 || continuesCard(index) ? '' : 'pt-2.5'}>
          <HandoffBlockView
            block={item}
            isFirstInCard={!continuesCard(index)}
            isLastInCard={!continuesCard(index + 1)}
          />
        </View>
      )}
    />
  );
}
