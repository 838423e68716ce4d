export const list = {
  empty: "No meetups yet",
  noMatch: "No meetups match your search",
  searchHint: "Place, memo, friend or purpose",
  clearSearch: "Clear search",
  order: { newest: "Newest first", oldest: "Oldest first" },
};
