import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Label,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  privacySensitive,
  progressViewStyle,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { MeterSnapshot } from '@/domain/snapshot';
import type { WidgetProps } from './props';

/** iOS draws its loading placeholder with no props at all. */
type Props = WidgetProps | { colors?: undefined };

/** expo-widgets passes this SwiftUI value on, but leaves it out of its type. */
type Environment = WidgetEnvironment & { showsContainerBackground?: boolean };

// The 'widget' directive ships this function as text to a separate runtime. It can use its
// arguments and @expo/ui, but nothing else from this file or any other, so its parts live inside it.
export default function ParkingWidget(given: Props, environment: Environment): ReactElement {
  'widget';
  if (!given.colors) {
    return <Image systemName="parkingsign" modifiers={[containerBackground('clear', 'widget')]} />;
  }

  const METER_COLUMN_WIDTH = 104;
  const props = given;
  const colors = props.colors;
  const meter = props.meter;
  const family = environment.widgetFamily;
  const isHomeFamily = family === 'systemSmall' || family === 'systemMedium';
  // StandBy shows small widgets on a locked phone. A tinted home screen also drops the background.
  const inStandBy =
    environment.showsContainerBackground === false &&
    environment.widgetRenderingMode !== 'accented';

  const span = (timer: MeterSnapshot): { lower: Date; upper: Date } => ({
    lower: new Date(timer.startsAtMs),
    upper: new Date(timer.expiresAtMs),
  });

  const timeLeft = (timer: MeterSnapshot): ReactElement =>
    props.expired ? (
      <Text>{timer.expiredLabel}</Text>
    ) : (
      <Text timerInterval={span(timer)} modifiers={[monospacedDigit()]} />
    );

  const place = (noteLines: number): ReactElement => (
    <VStack alignment="leading" spacing={2} modifiers={[font({ textStyle: 'footnote' })]}>
      <Text modifiers={[font({ textStyle: 'headline' })]}>{props.title}</Text>
      <Text modifiers={[foregroundStyle(colors.secondaryText), lineLimit(2), layoutPriority(1)]}>
        {props.detail}
      </Text>
      {props.note && !inStandBy ? (
        <Text modifiers={[lineLimit(noteLines), privacySensitive()]}>{props.note}</Text>
      ) : null}
    </VStack>
  );

  const meterFigures = (timer: MeterSnapshot): ReactElement => (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        font({ textStyle: 'title2', weight: 'medium' }),
        foregroundStyle(props.expired ? colors.alarm : colors.text),
      ]}
    >
      {timeLeft(timer)}
      <Text modifiers={[font({ textStyle: 'caption' }), foregroundStyle(colors.secondaryText)]}>
        {props.expired ? timer.expiredCaption : timer.runningCaption}
      </Text>
    </VStack>
  );

  const action = (): ReactElement => (
    <Label
      title={props.actionLabel}
      systemImage={props.parked ? 'location.fill' : 'parkingsign.circle.fill'}
      modifiers={[font({ textStyle: 'subheadline', weight: 'medium' })]}
    />
  );

  const column = (top: ReactElement, bottom: ReactElement): ReactElement => (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
    >
      {top}
      <Spacer minLength={4} />
      {bottom}
    </VStack>
  );

  const small = (): ReactElement =>
    meter ? column(place(1), meterFigures(meter)) : column(place(3), action());

  const medium = (): ReactElement => (
    <HStack alignment="top" spacing={12}>
      {column(place(3), action())}
      {meter ? (
        <VStack modifiers={[frame({ width: METER_COLUMN_WIDTH, alignment: 'leading' })]}>
          {meterFigures(meter)}
        </VStack>
      ) : null}
    </HStack>
  );

  const rectangular = (): ReactElement => (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
    >
      <Text modifiers={[font({ textStyle: 'headline' })]}>{props.title}</Text>
      <Text>{props.detail}</Text>
      {meter ? timeLeft(meter) : null}
    </VStack>
  );

  const circular = (): ReactElement => {
    if (meter && !props.expired) {
      return (
        <ProgressView timerInterval={span(meter)} modifiers={[progressViewStyle('circular')]} />
      );
    }
    return (
      <ZStack>
        <AccessoryWidgetBackground />
        <VStack spacing={2} modifiers={[font({ textStyle: 'caption2' }), padding({ all: 6 })]}>
          <Image systemName="parkingsign" size={16} />
          <Text>{meter ? meter.expiredLabel : props.brief}</Text>
        </VStack>
      </ZStack>
    );
  };

  // iOS keeps one image and one text of an inline widget.
  const inline = (): ReactElement => (
    <HStack>
      <Image systemName="parkingsign" />
      {meter ? timeLeft(meter) : <Text>{props.summary}</Text>}
    </HStack>
  );

  const content = (): ReactElement => {
    if (family === 'accessoryInline') return inline();
    if (family === 'accessoryCircular') return circular();
    if (family === 'accessoryRectangular') return rectangular();
    return family === 'systemSmall' ? small() : medium();
  };

  return (
    <ZStack
      modifiers={[
        foregroundStyle(colors.text),
        lineLimit(1),
        minimumScaleFactor(0.7),
        containerBackground(isHomeFamily ? colors.ground : 'clear', 'widget'),
        widgetURL(props.actionLink),
      ]}
    >
      {content()}
    </ZStack>
  );
}
