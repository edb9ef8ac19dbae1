import {Defs, RadialGradient, Stop} from 'react-native-svg';

/** Defines a centred radial gradient of `{offset, color, opacity}` stops for `fill="url(#id)"`. */
export function RadialFill({id, stops, centerY = '50%', radius = '50%'}) {
  return (
    <Defs>
      <RadialGradient id={id} cx="50%" cy={centerY} fx="50%" fy={centerY} r={radius}>
        {stops.map(({offset, color, opacity = 1}) => (
          <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
        ))}
      </RadialGradient>
    </Defs>
  );
}

export function spreadStops(colors) {
  return colors.map((color, index) => ({offset: index / (colors.length - 1), color}));
}
