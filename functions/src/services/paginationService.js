/** Yields the rows that match `query` in pages of at most `pageSize`. A range filter needs a matching `orderBy`. */
export async function* readPages(database, query, pageSize) {
  let page = [];
  do {
    page = await database.findRows({ ...query, limit: pageSize, after: page.at(-1) });
    if (page.length > 0) yield page;
  } while (page.length === pageSize);
}
