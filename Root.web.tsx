// Metro takes this file only for the web, which keeps the stand-ins out of the iOS bundle.
export { Preview as Root } from './preview/Preview';
