export { FlickArea as TouchableFace } from './FlickArea';
