import type { Area } from '../search';

/** The middle of the invented district. Its places are loaded apart, only when wanted. */
export const SAMPLE_AREA: Area = { name: 'Sample district', lat: 45.4642, lng: 9.19 };
export const SAMPLE_TIME_ZONE = 'Europe/Rome';
