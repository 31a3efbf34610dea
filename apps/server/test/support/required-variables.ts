/** Valid values for every variable that the production server requires. */
export const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/shoe_repair',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'shop@example.com',
  PUBLIC_URL: 'https://example.com',
  PHOTO_DIRECTORY: 'photos',
  AUTH_SECRET: 'x'.repeat(32),
};
