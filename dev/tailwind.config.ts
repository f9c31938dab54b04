export { default } from '../frontend/tailwind.config';
