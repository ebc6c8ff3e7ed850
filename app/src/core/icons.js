// One import for each icon: the set's index would add over a megabyte.
import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBars } from '@fortawesome/free-solid-svg-icons/faBars';
import { faBus } from '@fortawesome/free-solid-svg-icons/faBus';
import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faCalendarWeek } from '@fortawesome/free-solid-svg-icons/faCalendarWeek';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCarSide } from '@fortawesome/free-solid-svg-icons/faCarSide';
import { faCashRegister } from '@fortawesome/free-solid-svg-icons/faCashRegister';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faFingerprint } from '@fortawesome/free-solid-svg-icons/faFingerprint';
import { faGavel } from '@fortawesome/free-solid-svg-icons/faGavel';
import { faIdCard } from '@fortawesome/free-solid-svg-icons/faIdCard';
import { faInbox } from '@fortawesome/free-solid-svg-icons/faInbox';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faLightbulb } from '@fortawesome/free-solid-svg-icons/faLightbulb';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faNoteSticky } from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faPrint } from '@fortawesome/free-solid-svg-icons/faPrint';
import { faQrcode } from '@fortawesome/free-solid-svg-icons/faQrcode';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { faTableCellsLarge } from '@fortawesome/free-solid-svg-icons/faTableCellsLarge';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUserTie } from '@fortawesome/free-solid-svg-icons/faUserTie';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

// The verdicts' icons share one round outline, so a browser swaps them without working out the page's layers again.
export const ICONS = {
  add: faPlus,
  alert: faTriangleExclamation,
  approval: faGavel,
  back: faArrowLeft,
  booking: faCalendarCheck,
  bus: faBus,
  camera: faCamera,
  cash: faCoins,
  check: faCheck,
  clock: faClock,
  close: faXmark,
  counter: faStore,
  customer: faUsers,
  departure: faKey,
  document: faFileLines,
  driver: faIdCard,
  empty: faInbox,
  expired: faCircleXmark,
  fingerprint: faFingerprint,
  hide: faEyeSlash,
  info: faCircleInfo,
  manager: faUserTie,
  menu: faBars,
  minus: faMinus,
  mission: faRoute,
  next: faChevronRight,
  note: faNoteSticky,
  offline: faPlugCircleXmark,
  online: faWifi,
  position: faLocationDot,
  previous: faChevronLeft,
  print: faPrint,
  register: faCashRegister,
  retry: faRotateRight,
  returns: faRotateLeft,
  sales: faReceipt,
  scan: faQrcode,
  schedule: faCalendarWeek,
  share: faShareNodes,
  show: faEye,
  signOut: faRightFromBracket,
  sync: faArrowsRotate,
  ticket: faTicket,
  torch: faLightbulb,
  unknown: faBan,
  unverified: faCircleQuestion,
  used: faCircleExclamation,
  valid: faCircleCheck,
  vehicle: faCarSide,
  workspaces: faTableCellsLarge,
};
