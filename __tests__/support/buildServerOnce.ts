export { buildServer as default } from '../../dev/scripts/server';
