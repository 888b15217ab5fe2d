import Archive from 'lucide-react-native/icons/archive';
import Bath from 'lucide-react-native/icons/bath';
import Bed from 'lucide-react-native/icons/bed';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Coffee from 'lucide-react-native/icons/coffee';
import Download from 'lucide-react-native/icons/download';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PenLine from 'lucide-react-native/icons/pen-line';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';

export const ICONS = new Map([
  ['archive', Archive],
  ['bath', Bath],
  ['bed', Bed],
  ['bike', Bike],
  ['book-open', BookOpen],
  ['chart-column', ChartColumn],
  ['check', Check],
  ['chevron-down', ChevronDown],
  ['chevron-left', ChevronLeft],
  ['chevron-right', ChevronRight],
  ['chevron-up', ChevronUp],
  ['circle-alert', CircleAlert],
  ['coffee', Coffee],
  ['download', Download],
  ['face-slightly-smiling', FaceSlightlySmiling],
  ['footprints', Footprints],
  ['heart', Heart],
  ['info', Info],
  ['leaf', Leaf],
  ['moon', Moon],
  ['music', Music],
  ['notebook-text', NotebookText],
  ['palette', Palette],
  ['paw-print', PawPrint],
  ['pen-line', PenLine],
  ['person-standing', PersonStanding],
  ['phone', Phone],
  ['plus', Plus],
  ['pointer', Pointer],
  ['rotate-ccw', RotateCcw],
  ['shield-check', ShieldCheck],
  ['sparkles', Sparkles],
  ['sun', Sun],
  ['trash', Trash],
  ['upload', Upload],
  ['wind', Wind],
  ['x', X],
]);
