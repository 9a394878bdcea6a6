export { common } from './common';
export { counter } from './counter';
export { errors } from './errors';
export { estimate } from './estimate';
export { more } from './more';
export { onboarding } from './onboarding';
export { playSessions } from './play-sessions';
export { tabs } from './tabs';
