import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DisclaimerStatements } from './DisclaimerStatements';
import { strings } from '../i18n/en';
import { useServices } from '../services/ServicesContext';
import { useCommands } from '../stores/StoresContext';
import { BrandMark } from '../ui/BrandMark';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { useLayout } from '../ui/useLayout';

/** One closed contour around the origin. The summit is drawn by scaling it. */
const CONTOUR_PATH =
  'M-30 2C-30-10-18-12-10-18S10-26 17-18 31-8 29 4 16 17 4 19-12 14-20 13-30 9-30 2z';
const CONTOUR_SCALES = [1, 1.9, 2.9, 4, 5.2];

function ContourLines(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden className="pointer-events-none absolute right-0 top-0">
      <Svg width={230} height={190}>
        {CONTOUR_SCALES.map((scale, index) => (
          <Path
            key={scale}
            d={CONTOUR_PATH}
            transform={`translate(180 54) rotate(${index * -4}) scale(${scale})`}
            fill="none"
            stroke={colors.deepDivider}
            strokeWidth={1.5 / scale}
          />
        ))}
      </Svg>
    </View>
  );
}

export function DisclaimerScreen(): ReactElement {
  const { clock } = useServices();
  const { updateSettings } = useCommands();
  const { isShort } = useLayout();
  return (
    <Screen
      footer={
        <Button
          label={strings.disclaimer.accept}
          variant="accent"
          onPress={() => updateSettings({ disclaimerAcceptedAt: clock.getNow() })}
        />
      }
    >
      <ScrollContent>
        <Card tone="deep" className="mt-1 grow justify-between gap-3 overflow-hidden p-5">
          <ContourLines />
          <View className="flex-row items-center gap-2">
            <BrandMark isOnDeep size={isShort ? 40 : 56} />
            <Text variant="heading" color="onDeepAccent">
              {strings.common.appName}
            </Text>
          </View>
          <Text role="heading" variant={isShort ? 'heading' : 'title'} color="onDeep">
            {strings.disclaimer.headline}
          </Text>
        </Card>
        <DisclaimerStatements />
      </ScrollContent>
    </Screen>
  );
}
