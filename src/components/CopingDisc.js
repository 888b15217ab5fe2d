import { GUIDE_BY_ID } from '../data/guides';
import IconDisc from './ui/IconDisc';

export default function CopingDisc({ coping, size }) {
  return <IconDisc icon={coping.icon} color={GUIDE_BY_ID[coping.guideType].color} size={size} />;
}
