import { HStack, Image, Label, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { MeterSnapshot } from '@/domain/snapshot';
import type { LiveStatusProps } from './props';

// The 'widget' directive ships this function as text to a separate runtime. It can use its
// arguments and @expo/ui, but nothing else from this file or any other, so its parts live inside it.
export default function LiveStatus(
  props: LiveStatusProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  // Timer text takes all the width it is offered, so each use of it has a fixed one.
  const LARGE_TIMER = { size: 28, width: 112 };
  const COMPACT_TIMER = { size: 14, width: 58 };
  const colors = props.colors;
  const meter = props.meter;
  // The activity goes stale at the expiry, which is the one change iOS makes with the app closed.
  const expired = props.expired || (meter !== undefined && environment.isStale === true);

  const span = (timer: MeterSnapshot): { lower: Date; upper: Date } => ({
    lower: new Date(timer.startsAtMs),
    upper: new Date(timer.expiresAtMs),
  });

  const timeLeft = (timer: MeterSnapshot, look: typeof LARGE_TIMER): ReactElement => {
    const modifiers = [
      font({ size: look.size, weight: 'medium' }),
      foregroundStyle(expired ? colors.alarm : colors.text),
      monospacedDigit(),
      lineLimit(1),
      minimumScaleFactor(0.7),
      multilineTextAlignment('trailing'),
      frame({ width: look.width, alignment: 'trailing' }),
    ];
    if (expired) return <Text modifiers={modifiers}>{timer.expiredLabel}</Text>;
    return <Text timerInterval={span(timer)} modifiers={modifiers} />;
  };

  const caption = (text: string): ReactElement => (
    <Text modifiers={[font({ textStyle: 'caption' }), foregroundStyle(colors.secondaryText)]}>
      {text}
    </Text>
  );

  const name = (
    <Label
      title={props.appName}
      systemImage="parkingsign.circle.fill"
      modifiers={[font({ textStyle: 'caption' }), foregroundStyle(colors.secondaryText)]}
    />
  );

  const facts = (
    <HStack spacing={0} modifiers={[foregroundStyle(colors.text), lineLimit(1)]}>
      <VStack alignment="leading" spacing={2}>
        <Text modifiers={[font({ textStyle: 'headline' })]}>{props.title}</Text>
        <Text modifiers={[font({ textStyle: 'subheadline' }), minimumScaleFactor(0.7)]}>
          {props.detail}
        </Text>
        {props.away ? caption(props.away) : null}
      </VStack>
      <Spacer minLength={8} />
      {meter ? (
        <VStack alignment="trailing" spacing={0}>
          {timeLeft(meter, LARGE_TIMER)}
          {caption(expired ? meter.expiredCaption : meter.runningCaption)}
        </VStack>
      ) : null}
    </HStack>
  );

  const symbol = expired ? (
    <Image systemName="exclamationmark.circle.fill" size={18} color={colors.alarm} />
  ) : (
    <Image systemName="parkingsign.circle.fill" size={18} color={colors.secondaryText} />
  );

  const brief = (
    <Text
      modifiers={[
        font({ size: COMPACT_TIMER.size, weight: 'medium' }),
        foregroundStyle(colors.text),
        lineLimit(1),
        minimumScaleFactor(0.7),
        frame({ maxWidth: COMPACT_TIMER.width }),
      ]}
    >
      {props.brief}
    </Text>
  );

  const ring = (timer: MeterSnapshot): ReactElement => (
    <ProgressView
      timerInterval={span(timer)}
      modifiers={[progressViewStyle('circular'), tint(colors.secondaryText)]}
    />
  );

  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={8}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.ground)]}
      >
        {name}
        {facts}
      </VStack>
    ),
    compactLeading: symbol,
    compactTrailing: meter ? timeLeft(meter, COMPACT_TIMER) : brief,
    minimal: meter && !expired ? ring(meter) : symbol,
    expandedLeading: <VStack modifiers={[padding({ leading: 8 })]}>{name}</VStack>,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{facts}</VStack>,
  };
}
