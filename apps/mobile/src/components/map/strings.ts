export const mapStrings = {
  label: 'Map of the route',
  backdrop: 'Google map',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  fit: 'Show the whole route',
  marker: 'Position on the route',
  profile: {
    title: 'Elevation',
    range: '{{lowest}} to {{highest}}',
    label: 'Elevation profile, from {{lowest}} to {{highest}}',
  },
} as const;
