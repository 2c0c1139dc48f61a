// Their styles are in map.css, which the page's entry imports.
export { CourseMap } from './CourseMap';
export { HeightProfile } from './HeightProfile';
