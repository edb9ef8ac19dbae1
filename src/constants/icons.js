// Each icon is imported from its own module: the package root adds 1 MB to the bundle.
import {faArrowLeft} from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import {faBatteryHalf} from '@fortawesome/free-solid-svg-icons/faBatteryHalf';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBullseye} from '@fortawesome/free-solid-svg-icons/faBullseye';
import {faChartSimple} from '@fortawesome/free-solid-svg-icons/faChartSimple';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faCircleDot} from '@fortawesome/free-solid-svg-icons/faCircleDot';
import {faCircleHalfStroke} from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faCircleQuestion} from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faCreditCard} from '@fortawesome/free-solid-svg-icons/faCreditCard';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faFont} from '@fortawesome/free-solid-svg-icons/faFont';
import {faGaugeHigh} from '@fortawesome/free-solid-svg-icons/faGaugeHigh';
import {faHand} from '@fortawesome/free-solid-svg-icons/faHand';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import {faInfinity} from '@fortawesome/free-solid-svg-icons/faInfinity';
import {faLanguage} from '@fortawesome/free-solid-svg-icons/faLanguage';
import {faLayerGroup} from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faLockOpen} from '@fortawesome/free-solid-svg-icons/faLockOpen';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import {faMugHot} from '@fortawesome/free-solid-svg-icons/faMugHot';
import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faShapes} from '@fortawesome/free-solid-svg-icons/faShapes';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import {faSun} from '@fortawesome/free-solid-svg-icons/faSun';
import {faTableCellsLarge} from '@fortawesome/free-solid-svg-icons/faTableCellsLarge';
import {faToggleOn} from '@fortawesome/free-solid-svg-icons/faToggleOn';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faWind} from '@fortawesome/free-solid-svg-icons/faWind';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';

export const ICONS = {
  apps: faTableCellsLarge,
  back: faArrowLeft,
  battery: faBatteryHalf,
  bedtime: faMoon,
  break: faMugHot,
  check: faCheck,
  chevron: faChevronRight,
  clock: faClock,
  close: faXmark,
  contrast: faCircleHalfStroke,
  delete: faTrashCan,
  dot: faCircleDot,
  drift: faWind,
  eye: faEye,
  font: faFont,
  goal: faBullseye,
  hand: faHand,
  help: faCircleQuestion,
  home: faHouse,
  hourglass: faHourglassHalf,
  infinity: faInfinity,
  info: faCircleInfo,
  language: faLanguage,
  lock: faLock,
  log: faChartSimple,
  minus: faMinus,
  notification: faBell,
  overlay: faLayerGroup,
  pace: faGaugeHigh,
  pause: faPause,
  payment: faCreditCard,
  play: faPlay,
  plus: faPlus,
  search: faMagnifyingGlass,
  settings: faSliders,
  shield: faShieldHalved,
  star: faStar,
  sun: faSun,
  toggle: faToggleOn,
  unlock: faLockOpen,
  warning: faTriangleExclamation,
  widget: faShapes,
};
