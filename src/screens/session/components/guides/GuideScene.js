import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import Blob from '../../../../components/blob/Blob';
import BlobLayer from '../../../../components/blob/BlobLayer';
import useLoop from '../../../../components/blob/useLoop';
import CopingDisc from '../../../../components/CopingDisc';
import { FACE_BOX, WIDE_BOX, withCheeks } from '../../../../data/drawings/body';
import Disc from '../Disc';
import useMotion from './useMotion';
import { companionFace } from '../../../../rules/session/faces';
import useDraft from '../../../../stores/draft';

const HALOS = [
  { scale: 1.44, motion: { followsCue: true, widen: 0.17, heighten: 0.17 } },
  { scale: 1.26, motion: { followsCue: true, widen: 0.12, heighten: 0.12 } },
];
const HELD_ICON = { y: 4, tilt: 5 };

function PropLayer({ prop, color, scene }) {
  return (
    <BlobLayer
      box={WIDE_BOX}
      drawing={prop.drawing}
      color={color}
      style={useMotion(prop.motion, scene)}
    />
  );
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
  const companion = useDraft(companionFace);
  const pose = useMotion(cue.motion ?? guide.motion, scene);
  const facePose = useMotion(cue.faceMotion, scene);
  const iconPose = useMotion(HELD_ICON, scene);
  const layersOf = (isWorn) =>
    [...guide.props, ...(cue.props ?? [])].map(
      (prop, index) =>
        Boolean(prop.isWorn) === isWorn && (
          <PropLayer key={index} prop={prop} color={color} scene={scene} />
        ),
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
        {layersOf(true)}
        <BlobLayer
          box={FACE_BOX}
          drawing={withCheeks(cue.face ?? guide.face ?? companion)}
          style={facePose}
        />
      </Blob>
    </>
  );
}

const styles = StyleSheet.create({
  held: { position: 'absolute', right: '-10%', bottom: 0 },
});
