export const consoleMailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}`);
  },
};
