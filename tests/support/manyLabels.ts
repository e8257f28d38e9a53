/** Adds so many numbered categories and tags. */
export function addLabels(app, categories, tags) {
  const labels = (name, length) =>
    Array.from({ length }, (_, index) => ({
      id: `${name}-${index}`.toLowerCase(),
      name: `${name} ${index}`,
      color: '#827870',
      updatedAt: 1,
      deleted: false,
    }));
  return app.write(async ({ records }) => {
    const sorted = labels('Room', categories).map((one, index) => ({
      ...one,
      sortOrder: 10 + index,
    }));
    await records.put('category', sorted);
    await records.put('tag', labels('Tag', tags));
  });
}
