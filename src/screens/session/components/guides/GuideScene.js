import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import Blob from '../../../../components/blob/Blob';
import BlobLayer from '../../../../components/blob/BlobLayer';
import useLoop from '../../../../components/blob/useLoop';
import CopingDisc from '../../../../components/CopingDisc';
import Disc from '../Disc';
import useMotion from './useMotion';

const HALOS = [
  { scale: 1.44, motion: { followsCue: true, widen: 0.17, heighten: 0.17 } },
  { scale: 1.26, motion: { followsCue: true, widen: 0.12, heighten: 0.12 } },
];
const HELD_ICON = { y: 4, tilt: 5 };

function PropLayer({ prop, scene }) {
  return <BlobLayer isWide drawing={prop.drawing} style={useMotion(prop.motion, scene)} />;
}

function Halo({ halo, color, scene }) {
  // Eight digits: the colour at a fifth of its strength.
  return (
    <Disc
      size={scene.size * halo.scale}
      style={[{ backgroundColor: `${color}38` }, useMotion(halo.motion, scene)]}
    />
  );
}

/** Pofu, acting out a guide with its props. */
export default function GuideScene({ guide, cue, swing, coping, color, size }) {
  const scene = { turns: useLoop(guide.periodMs), swing, size };
  const pose = useMotion(guide.motion, scene);
  const iconPose = useMotion(HELD_ICON, scene);
  const layersOf = (isWorn) =>
    [...guide.props, ...(cue.props ?? [])].map(
      (prop, index) =>
        Boolean(prop.isWorn) === isWorn && <PropLayer key={index} prop={prop} scene={scene} />,
    );

  const around = (
    <>
      {layersOf(false)}
      {guide.holdsIcon && (
        <Animated.View testID="held-icon" style={[styles.held, iconPose]}>
          <CopingDisc coping={coping} size={size * 0.38} />
        </Animated.View>
      )}
    </>
  );

  return (
    <>
      {guide.hasHalo &&
        HALOS.map((halo) => <Halo key={halo.scale} halo={halo} color={color} scene={scene} />)}
      <Blob size={size} color={color} pose={pose} around={around}>
        <BlobLayer drawing={cue.face ?? guide.face} />
        {layersOf(true)}
      </Blob>
    </>
  );
}

const styles = StyleSheet.create({
  held: { position: 'absolute', right: '-10%', bottom: 0 },
});
