import { type ReactElement, useId } from 'react';

import type { Coordinates } from '@/utils/geo';

const COLORS = {
  light: { land: '#F1EEE6', street: '#FFFFFF', avenue: '#FBE2A6', park: '#D3E8CC', water: '#B4D9EF' },
  dark: { land: '#1D2220', street: '#2E3532', avenue: '#4A4228', park: '#1D3326', water: '#16324A' },
};

/** The rivers of Phnom Penh, roughly, as [lat, lng] pairs. */
const RIVERS: [number, number][][] = [
  [
    [11.7, 104.85],
    [11.62, 104.915],
    [11.585, 104.922],
    [11.565, 104.937],
    [11.55, 104.945],
    [11.53, 104.934],
    [11.45, 104.96],
  ],
  [
    [11.7, 104.96],
    [11.6, 104.945],
    [11.56, 104.952],
    [11.53, 105.0],
    [11.5, 105.08],
  ],
];
const PATTERN_ORIGIN = { lat: 11.55, lng: 104.92 };

interface SchematicMapProps {
  colorScheme: 'light' | 'dark';
  pixelsPerKm: number;
  projectToScreen: (location: Coordinates) => { x: number; y: number };
}

/** SVG content for an invented street grid that pans and zooms with the map. */
export function SchematicMap({ colorScheme, pixelsPerKm, projectToScreen }: SchematicMapProps): ReactElement {
  const patternId = useId();
  const colors = COLORS[colorScheme];
  const origin = projectToScreen(PATTERN_ORIGIN);
  // The grid repeats at every zoom level, so that it neither vanishes nor fills the screen.
  const patternScale = 2 ** (Math.log2(pixelsPerKm) % 1) * 0.75;

  return (
    <>
      <pattern
        id={patternId}
        width={420}
        height={420}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${origin.x} ${origin.y}) rotate(-8) scale(${patternScale})`}
      >
        <rect width={420} height={420} fill={colors.land} />
        <rect x={216} y={96} width={48} height={108} rx={8} fill={colors.park} />
        {[30, 90, 150, 210, 270, 330, 390].map((offset, index) => (
          <path
            key={offset}
            d={`M${offset} 0V420M0 ${offset}H420`}
            stroke={colors.street}
            strokeWidth={index % 3 ? 3 : 7}
          />
        ))}
        <path d="M0 270H420" stroke={colors.avenue} strokeWidth={8} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      {RIVERS.map((river, index) => (
        <polyline
          key={index}
          points={river.map(([lat, lng]) => Object.values(projectToScreen({ lat, lng })).join()).join(' ')}
          fill="none"
          stroke={colors.water}
          strokeWidth={0.35 * pixelsPerKm}
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}
