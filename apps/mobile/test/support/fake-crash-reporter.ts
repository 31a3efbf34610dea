export function createFakeCrashReporter() {
  const reports = [];
  let getMemberId = () => undefined;
  return {
    reports,
    async reportError(error, origin) {
      reports.push({ error, origin, memberId: getMemberId() });
    },
    setMemberIdGetter(memberIdGetter) {
      getMemberId = memberIdGetter;
    },
  };
}
