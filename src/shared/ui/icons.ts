import ActivityIcon from 'lucide-react-native/icons/activity';
import AlarmClockIcon from 'lucide-react-native/icons/alarm-clock';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import BanIcon from 'lucide-react-native/icons/ban';
import BellIcon from 'lucide-react-native/icons/bell';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import BookmarkCheckIcon from 'lucide-react-native/icons/bookmark-check';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import ClockIcon from 'lucide-react-native/icons/clock';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import DownloadIcon from 'lucide-react-native/icons/download';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import FaceAngryIcon from 'lucide-react-native/icons/face-angry';
import FaceGrinningIcon from 'lucide-react-native/icons/face-grinning';
import FaceNeutralIcon from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowningIcon from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmilingIcon from 'lucide-react-native/icons/face-slightly-smiling';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import GlobeIcon from 'lucide-react-native/icons/globe';
import HeartPulseIcon from 'lucide-react-native/icons/heart-pulse';
import HouseIcon from 'lucide-react-native/icons/house';
import InfoIcon from 'lucide-react-native/icons/info';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LayersIcon from 'lucide-react-native/icons/layers';
import LeafIcon from 'lucide-react-native/icons/leaf';
import LinkIcon from 'lucide-react-native/icons/link';
import LockIcon from 'lucide-react-native/icons/lock';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MailIcon from 'lucide-react-native/icons/mail';
import MessageSquareIcon from 'lucide-react-native/icons/message-square';
import MoonIcon from 'lucide-react-native/icons/moon';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import PackageIcon from 'lucide-react-native/icons/package';
import PaletteIcon from 'lucide-react-native/icons/palette';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PhoneIcon from 'lucide-react-native/icons/phone';
import PillIcon from 'lucide-react-native/icons/pill';
import PlaneIcon from 'lucide-react-native/icons/plane';
import PlusIcon from 'lucide-react-native/icons/plus';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import RotateCcwClockIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import SearchIcon from 'lucide-react-native/icons/search';
import ShareIcon from 'lucide-react-native/icons/share';
import ShieldIcon from 'lucide-react-native/icons/shield';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SkipForwardIcon from 'lucide-react-native/icons/skip-forward';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SquareIcon from 'lucide-react-native/icons/square';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import SunIcon from 'lucide-react-native/icons/sun';
import SyringeIcon from 'lucide-react-native/icons/syringe';
import TimerIcon from 'lucide-react-native/icons/timer';
import TrashIcon from 'lucide-react-native/icons/trash';
import TrendingDownIcon from 'lucide-react-native/icons/trending-down';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import UploadIcon from 'lucide-react-native/icons/upload';
import UserIcon from 'lucide-react-native/icons/user';
import UserCheckIcon from 'lucide-react-native/icons/user-check';
import UsersIcon from 'lucide-react-native/icons/users';
import Volume2Icon from 'lucide-react-native/icons/volume-2';
import WatchIcon from 'lucide-react-native/icons/watch';
import WavesIcon from 'lucide-react-native/icons/waves';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import XIcon from 'lucide-react-native/icons/x';
import ZapIcon from 'lucide-react-native/icons/zap';

// Icons are imported singly because the package's root import adds 2.3 MB to the bundle.
export const ICONS = {
  activity: ActivityIcon,
  'alarm-clock': AlarmClockIcon,
  archive: ArchiveIcon,
  'archive-restore': ArchiveRestoreIcon,
  ban: BanIcon,
  bell: BellIcon,
  'bell-off': BellOffIcon,
  'book-open': BookOpenIcon,
  bookmark: BookmarkIcon,
  'bookmark-check': BookmarkCheckIcon,
  'calendar-days': CalendarDaysIcon,
  'chart-column': ChartColumnIcon,
  check: CheckIcon,
  'chevron-down': ChevronDownIcon,
  'chevron-left': ChevronLeftIcon,
  'chevron-right': ChevronRightIcon,
  'chevron-up': ChevronUpIcon,
  'circle-alert': CircleAlertIcon,
  'circle-check': CircleCheckIcon,
  'clipboard-list': ClipboardListIcon,
  clock: ClockIcon,
  'cloud-off': CloudOffIcon,
  'cloud-upload': CloudUploadIcon,
  download: DownloadIcon,
  'external-link': ExternalLinkIcon,
  eye: EyeIcon,
  'eye-off': EyeOffIcon,
  'face-angry': FaceAngryIcon,
  'face-grinning': FaceGrinningIcon,
  'face-neutral': FaceNeutralIcon,
  'face-slightly-frowning': FaceSlightlyFrowningIcon,
  'face-slightly-smiling': FaceSlightlySmilingIcon,
  'file-spreadsheet': FileSpreadsheetIcon,
  'file-text': FileTextIcon,
  globe: GlobeIcon,
  'heart-pulse': HeartPulseIcon,
  house: HouseIcon,
  info: InfoIcon,
  'key-round': KeyRoundIcon,
  layers: LayersIcon,
  leaf: LeafIcon,
  link: LinkIcon,
  lock: LockIcon,
  'log-out': LogOutIcon,
  mail: MailIcon,
  'message-square': MessageSquareIcon,
  moon: MoonIcon,
  'notebook-pen': NotebookPenIcon,
  package: PackageIcon,
  palette: PaletteIcon,
  pencil: PencilIcon,
  phone: PhoneIcon,
  pill: PillIcon,
  plane: PlaneIcon,
  plus: PlusIcon,
  'refresh-cw': RefreshCwIcon,
  repeat: RepeatIcon,
  'rotate-ccw-clock': RotateCcwClockIcon,
  search: SearchIcon,
  share: ShareIcon,
  shield: ShieldIcon,
  'shield-check': ShieldCheckIcon,
  'skip-forward': SkipForwardIcon,
  smartphone: SmartphoneIcon,
  square: SquareIcon,
  stethoscope: StethoscopeIcon,
  sun: SunIcon,
  syringe: SyringeIcon,
  timer: TimerIcon,
  trash: TrashIcon,
  'trending-down': TrendingDownIcon,
  'trending-up': TrendingUpIcon,
  'triangle-alert': TriangleAlertIcon,
  upload: UploadIcon,
  user: UserIcon,
  'user-check': UserCheckIcon,
  users: UsersIcon,
  'volume-2': Volume2Icon,
  watch: WatchIcon,
  waves: WavesIcon,
  'wifi-off': WifiOffIcon,
  x: XIcon,
  zap: ZapIcon,
};

export type IconName = keyof typeof ICONS;
