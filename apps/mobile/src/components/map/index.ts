export { CourseMap } from './CourseMap';
export { HeightProfile } from './HeightProfile';
export { RouteShape } from './RouteShape';
