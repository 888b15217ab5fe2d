export const textScaleOf = ({ fontScale }) => fontScale;
