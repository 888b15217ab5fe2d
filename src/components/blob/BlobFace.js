import { Path } from 'react-native-svg';

import BlobLayer from './BlobLayer';
import { BLOB_FACES } from '../../data/blobShape';
import { INK } from '../../theme/colors';

export default function BlobFace({ face, style }) {
  const { shapes, lines } = BLOB_FACES[face];
  return (
    <BlobLayer style={style}>
      {shapes && <Path d={shapes} fill={INK} />}
      <Path
        d={lines}
        fill="none"
        stroke={INK}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </BlobLayer>
  );
}
