import { filterDesigns, getBalance, getRecentPhotos } from '../../src/store/selectors';

describe('getBalance', () => {
  it.each([
    [null, 0],
    [{ planLimit: 5, planUsed: 2, packCredits: 10 }, 13],
    [{ planLimit: 5, planUsed: 8, packCredits: 10 }, 10],
  ])('totals %j as %i', (entitlement, expectedTotal) => {
    expect(getBalance(entitlement).total).toBe(expectedTotal);
  });
});

describe('filterDesigns', () => {
  const designs = [
    { id: 'a', kind: 'hand', isFavorite: true },
    { id: 'b', kind: 'hand', isFavorite: false },
    { id: 'c', kind: 'foot', isFavorite: true },
  ];

  it.each([
    [{ kind: null, isFavoriteOnly: false }, ['a', 'b', 'c']],
    [{ kind: 'foot', isFavoriteOnly: false }, ['c']],
    [{ kind: 'hand', isFavoriteOnly: true }, ['a']],
  ])('applies %j', (filter, expectedIds) => {
    expect(filterDesigns(designs, filter).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('getRecentPhotos', () => {
  it("lists the user's own photos of one kind, newest first", () => {
    const photos = [
      { id: 'a', kind: 'hand', source: 'camera', createdAt: '2027-01-01T00:00:00.000Z' },
      { id: 'b', kind: 'hand', source: 'library', createdAt: '2027-01-02T00:00:00.000Z' },
      { id: 'c', kind: 'hand', source: 'sample', createdAt: '2027-01-03T00:00:00.000Z' },
      { id: 'd', kind: 'foot', source: 'camera', createdAt: '2027-01-04T00:00:00.000Z' },
    ];

    expect(getRecentPhotos(photos, 'hand').map(({ id }) => id)).toEqual(['b', 'a']);
  });
});
