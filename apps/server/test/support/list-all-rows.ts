/** Follows `nextCursor` to the last page. The small default `limit` exercises the cursor. */
export async function listAllRows(member, endpoint, input = {}) {
  const { data, nextCursor } = await member.callEndpoint(endpoint, { limit: 2, ...input });
  if (nextCursor === null) {
    return data;
  }
  return [...data, ...(await listAllRows(member, endpoint, { ...input, cursor: nextCursor }))];
}
