export function createFakeMailer() {
  const sentEmails = [];
  const getEmails = (recipient) => sentEmails.filter((email) => email.to === recipient);
  return {
    async sendEmail(email) {
      sentEmails.push(email);
    },
    getEmails,
    getLatestCode: (recipient) => /\d{6}/.exec(getEmails(recipient).at(-1).text)[0],
  };
}
