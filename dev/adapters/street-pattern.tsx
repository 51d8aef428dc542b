import { type ReactElement, useId } from 'react';

import { useColors } from '@/hooks/use-colors';

const PALETTES = {
  light: { ground: '#E9EBEF', street: '#FFFFFF', park: '#D6E9D0', water: '#CDE2F5' },
  dark: { ground: '#17181C', street: '#292A30', park: '#16261B', water: '#11243A' },
};

/** A decorative street grid with parks and a river. It fills its parent and shows no real place. */
export function StreetPattern(): ReactElement {
  const palette = PALETTES[useColors().scheme];
  const patternId = useId();

  return (
    <svg aria-hidden width="100%" height="100%" style={{ position: 'absolute', inset: 0 }}>
      <pattern
        id={patternId}
        width={560}
        height={600}
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-18) translate(-170 -30)"
      >
        <rect width={560} height={600} fill={palette.ground} />
        <g stroke={palette.street} fill="none">
          <path strokeWidth={5} d="M190 0V600M490 0V600M0 90H560M0 370H560M260 540H560" />
          <path strokeWidth={12} d="M130 0V600M260 0V600M370 0V600M0 160H560M0 280H560M0 430H560" />
          <path strokeWidth={8} d="M20 0V600M0 10H560" />
        </g>
        <g fill={palette.park}>
          <rect x={380} y={170} width={103} height={100} rx={10} />
          <rect x={28} y={440} width={92} height={110} rx={10} />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      <path
        d="M-40 160C40 130 60 80 110 30S190 -30 230 -60"
        fill="none"
        stroke={palette.water}
        strokeWidth={42}
      />
    </svg>
  );
}
