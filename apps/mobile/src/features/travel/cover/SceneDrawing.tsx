import type { Schemas } from '@jianlin/api-schema';
import { memo, type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import {
  HORIZON_Y,
  type Layer,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  listSpacedValues,
  traceDome,
  traceEllipse,
} from './geometry';
import { getMaterialColor, type Lighting, LIGHTINGS } from './palette';
import { SCENE_BUILDERS } from './scenes';

const CLOUDS_PATH = [
  traceDome([52, 44, 64, 9]),
  traceDome([60, 44, 32, 18]),
  traceDome([346, 92, 76, 9]),
  traceDome([336, 92, 34, 18]),
  traceDome([262, 34, 44, 7]),
].join('');

const STARS_PATH = listSpacedValues(12, 388, 22)
  .map((x, index) => traceEllipse(x, 54 + Math.sin(index * 2.4) * 44, index % 3 === 0 ? 1.4 : 0.9))
  .join('');

function Layers({ layers, lighting }: { layers: Layer[]; lighting: Lighting }): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {layers.map(({ material, path, opacity, strokeWidth }, index) => {
        const color = getMaterialColor(material, lighting);
        return strokeWidth ? (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeOpacity={opacity}
          />
        ) : (
          <Path key={index} d={path} fill={color} fillOpacity={opacity} />
        );
      })}
    </G>
  );
}

type SceneDrawingProps = {
  sceneName: Schemas['AttractionScene'];
  lightingName: Schemas['AttractionLighting'];
};

/** Fills its parent with the scene, cropping the edges that do not fit. */
export const SceneDrawing = memo(function SceneDrawing({
  sceneName,
  lightingName,
}: SceneDrawingProps): ReactElement {
  const skyId = useId();
  const lighting = LIGHTINGS[lightingName];
  const { sun, sky } = lighting;
  const { backdrop, surface, subject, foreground } = SCENE_BUILDERS[sceneName]();
  const skyRect = <Rect width={SCENE_WIDTH} height={HORIZON_Y + 1} fill={`url(#${skyId})`} />;
  const surfaceFrame = { y: HORIZON_Y, width: SCENE_WIDTH, height: SCENE_HEIGHT - HORIZON_Y };

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sky[0]} />
          <Stop offset="0.55" stopColor={sky[1]} />
          <Stop offset="1" stopColor={sky[2]} />
        </LinearGradient>
      </Defs>
      {skyRect}
      <Circle cx={sun.x} cy={sun.y} r={sun.radius * 2.1} fill={sun.color} fillOpacity={0.1} />
      <Circle cx={sun.x} cy={sun.y} r={sun.radius * 1.5} fill={sun.color} fillOpacity={0.18} />
      <Circle cx={sun.x} cy={sun.y} r={sun.radius} fill={sun.color} />
      <Path
        d={lightingName === 'night' ? STARS_PATH : CLOUDS_PATH}
        fill={sun.color}
        fillOpacity={0.85 - lighting.tintStrength}
      />
      <Layers layers={backdrop} lighting={lighting} />
      {surface === 'pond' ? (
        <>
          <G transform={`translate(0 ${HORIZON_Y * 1.5}) scale(1 -0.5)`}>
            {skyRect}
            <Layers layers={subject} lighting={lighting} />
          </G>
          <Rect {...surfaceFrame} fill={sky[1]} fillOpacity={0.5} />
        </>
      ) : (
        <Rect {...surfaceFrame} fill={getMaterialColor(surface, lighting)} />
      )}
      <Layers layers={[...subject, ...foreground]} lighting={lighting} />
    </Svg>
  );
});
