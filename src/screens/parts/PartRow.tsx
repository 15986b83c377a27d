import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Option } from '@/core/types';
import { useLivePart } from '@/hooks/usePart';
import type { TapHandler } from '@/hooks/usePartActions';
import { formatDay } from '@/i18n/format';
import { AppText, Glyph } from '@/ui/components/AppText';
import { LIFT_DELAY_MS, type RowDrag } from '@/ui/components/ReorderableList';
import { Swatch } from '@/ui/components/Swatch';
import { Touchable } from '@/ui/components/Touchable';
import { moveActions, type Nudge } from '@/ui/moveActions';
import { ROW_GAP, rowCardStyles, space, themedStyles } from '@/ui/theme';

import { attributeLabels, optionOf } from '../shared/attributes';
import { Stepper, TapNet } from '../shared/Stepper';
import { ROW_PADDING, type RowMetrics } from './rowMetrics';

/** What all rows share. The list looks it up once, since rows mount many times a second. */
export interface RowKit {
  t: TFunction;
  options: ReadonlyMap<string, Option>;
  metrics: RowMetrics;
  onOpen: (id: string) => void;
  onTap: TapHandler;
  onAdjust: (id: string) => void;
  onNudge: (id: string, nudge: Nudge) => void;
}

interface Props extends RowDrag {
  id: string;
  kit: RowKit;
}

/** Keeps no state of its own: FlashList hands a row's state on to another part. */
export const PartRow = memo(function PartRow({ id, kit, lift, isLifted }: Props): ReactElement {
  const styles = useStyles();
  const live = useLivePart(id);
  const { t, options, metrics } = kit;
  const card = [styles.card, isLifted && styles.lifted, { height: metrics.pitch - ROW_GAP }];
  if (!live) return <View style={card} />;

  const { stored } = live;
  const labels = attributeLabels(t, options, stored);
  const updated = t('parts.updated', { date: formatDay(t, stored.updatedAt) });
  const stockNote = live.quantity === 0 ? [t('common.outOfStock')] : [];

  return (
    <View testID="part-row" style={card}>
      <Touchable
        aria-label={[stored.name, ...labels, ...stockNote, updated].join(', ')}
        onPress={() => kit.onOpen(id)}
        onLongPress={lift}
        delayLongPress={LIFT_DELAY_MS}
        {...(lift && moveActions(t, (nudge) => kit.onNudge(id, nudge)))}
        style={styles.face}
      >
        <View style={[styles.line, { height: metrics.summaryHeight }]}>
          <Swatch hex={optionOf(options, stored, 'color')?.hex} size={40} />
          <View style={styles.grow}>
            <AppText testID="part-name" bold numberOfLines={metrics.nameLines}>
              {stored.name}
            </AppText>
            <Attributes labels={labels} isStacked={metrics.isStacked} />
          </View>
          {lift || isLifted ? (
            <Glyph testID="drag-handle" size="heading" tone="secondary">
              ≡
            </Glyph>
          ) : null}
        </View>
        <View
          style={[
            styles.status,
            { height: metrics.statusHeight },
            !metrics.isStacked && { marginRight: metrics.stepperWidth },
          ]}
        >
          <AppText size="caption" tone="secondary" numberOfLines={2} style={styles.grow}>
            {live.quantity === 0 ? (
              <AppText size="caption" tone="danger" bold>
                {stockNote}
                {'\n'}
              </AppText>
            ) : null}
            {updated}
          </AppText>
          <TapNet net={live.tapNet} />
        </View>
      </Touchable>
      {/* Beside the face, not in it, so that a tap on a disabled button can't open the part. */}
      <Stepper
        t={t}
        live={live}
        onTap={kit.onTap}
        onAdjust={kit.onAdjust}
        style={[styles.stepper, { width: metrics.stepperWidth, height: metrics.stepperHeight }]}
      />
    </View>
  );
});

/** When the line is too short, the category gives way first: colour and size tell bags apart. */
function Attributes(props: { labels: string[]; isStacked: boolean }): ReactElement {
  const styles = useStyles();
  const [first, ...rest] = props.labels;
  const text = { size: 'detail', tone: 'secondary', numberOfLines: 1 } as const;
  return (
    <View style={!props.isStacked && styles.attributes}>
      <AppText {...text} style={styles.category}>
        {first}
      </AppText>
      {rest.length > 0 ? (
        <AppText {...text} ellipsizeMode="middle" style={!props.isStacked && styles.colorAndSize}>
          {(props.isStacked ? rest : ['', ...rest]).join('\u00a0· ')}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ...rowCardStyles(palette),
  face: {
    flex: 1,
    justifyContent: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: ROW_PADDING,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  status: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  attributes: { flexDirection: 'row' },
  category: { flexShrink: 1 },
  colorAndSize: { flexShrink: 0, maxWidth: '80%' },
  stepper: { position: 'absolute', right: ROW_PADDING, bottom: ROW_PADDING },
}));
