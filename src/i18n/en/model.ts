export const model = {
  title: 'Model',
  default: 'default',
  isDefault: 'The default model is in use: constant α, equilibrium stages and a total condenser.',
  curve: {
    title: 'Equilibrium',
    about:
      'An x–y table takes the place of α. A smooth curve that never overshoots runs through its points, and R_min allows for a tangent pinch.',
    alpha: 'Constant α',
    table: 'x–y table',
  },
  efficiency: {
    title: 'Tray efficiency',
    about:
      'Overall efficiency turns the theoretical stages inside the column into actual trays. Murphree efficiency shortens each tray’s step; the reboiler stays an equilibrium stage.',
    none: 'None',
    overall: 'Overall',
    murphree: 'Murphree',
    field: 'above 0, at most 1',
    percent: 'E is a fraction of at most 1. For %{typed}%, type %{meant}.',
  },
  condenser: {
    title: 'Condenser',
    about:
      'A partial condenser is an equilibrium stage. It is the first step, and the counts say whether they include it.',
    total: 'Total',
    partial: 'Partial',
  },
  kept: {
    title: 'Kept tables',
    keep: 'Keep under a name',
    points: '%{points} points',
    inUse: '%{points} points · in use',
    deleteTitle: 'Delete this table?',
    deleteText: '“%{name}” leaves the list. Worksheets that use it keep their own copy.',
  },
  table: {
    field: 'Paste or type x and y, in rows or columns',
    read: 'Read %{points} points.',
    withTemperatures: 'Each has a temperature.',
    wasPercent: 'The values were taken as per cent.',
    wasSwapped: 'The first series is the richer, so it was taken as y.',
    azeotrope: 'The curve meets the diagonal at x = %{x}: an azeotrope.',
    spoken: 'The equilibrium curve through the %{points} points that were read.',
    use: 'Use this table',
    inUse: 'This table is in use.',
    row: 'Row %{row}',
    point: 'Point %{n}',
    noNumbers: 'No numbers were found. Put x and y on each line, such as 0.2 0.38.',
    notNumber: '%{place}: “%{cell}” is not a number.',
    ragged:
      '%{place} has %{found} where the others have %{usual} numbers. Mend or remove it. If commas are decimal marks, separate the values with spaces or semicolons.',
    unclear:
      '%{place} has %{found} numbers, and it is unclear which are x and y. Add a header with x and y. If commas are decimal marks, separate the values with spaces or semicolons.',
    eitherWay: 'From row 1, this can be read by rows or by columns. Label the x and the y values.',
    mixedScales:
      '%{place} on: one series looks like fractions, and the other like per cent or a temperature. Add a header, with % where it applies.',
    outOfRange: '%{place}: (%{x}, %{y}) is outside 0 to 1, the range of a mole fraction.',
    pureEnd: '%{place}: x = %{x} is a pure component, so y must be %{x} too.',
    repeated: '%{place}: x = %{x} also stands, with another y, at %{other}. Keep one.',
    notRising:
      '%{place}: y falls to %{y} at x = %{x}, from %{otherY} at x = %{otherX} (%{other}). y must rise with x.',
    notVolatile:
      'y is nowhere above x. Give the fractions of the light component, or swap the two labels.',
    byMass: 'The header says that these are mass fractions. Convert them to mole fractions first.',
    tooFew: 'A table needs at least %{min} points.',
    tooMany: '%{place} is past the limit of %{max} points. Thin the table out.',
    tooLong: '%{place} is far past the limit of %{max} points. Paste only the table.',
  },
};
