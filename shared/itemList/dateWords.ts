/** In the order of `getWeekday`. */
export const WEEKDAY_WORDS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

export const MONTH_WORDS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
