import { createAtlas } from '@adoption/shared'

const region = (code, parentCode, lat, neighbours = []) => ({
  code,
  name: code,
  nameEn: code,
  parentCode,
  level: parentCode ? 'district' : 'province',
  centre: { lat, lng: 127 },
  neighbours,
})

/** Two provinces of two districts each, in a line from north to south. */
export const atlas = createAtlas({
  items: [
    region('North', null, 37.5, ['South']),
    region('Hill', 'North', 37.6, ['Lake']),
    region('Lake', 'North', 37.4, ['Hill', 'Plain']),
    region('South', null, 37.1, ['North']),
    region('Plain', 'South', 37.2, ['Lake', 'Port']),
    region('Port', 'South', 37, ['Plain']),
  ],
  former: [{ ...region('Old', null, 37), successors: ['South'] }],
  nextCursor: null,
})
