// Usage: tsx dev/server/main.ts <mediaDirectory>
// Stands in for the media bucket, the instructor's website and the mail server.
import '../emulatorEnvironment';

import cors from 'cors';
import express from 'express';
import { getServiceUrl, LOOPBACK_HOST, PORTS } from '../settings';
import { createSmtpServer, type Mail } from './mailbox';
import { createMediaRouter } from './mediaRouter';
import { createWebsiteRouter } from './websiteRouter';

const mediaDirectory = process.argv[2];
if (!mediaDirectory) throw new Error('The mediaDirectory argument is required');

const receivedMail: Mail[] = [];

const smtpServer = createSmtpServer((mail) => {
  receivedMail.push(mail);
  console.log(`Mail to ${mail.to.join(', ')}: ${mail.subject}\n${mail.text}`);
});
smtpServer.on('error', (error) => console.error('SMTP server error:', error));
smtpServer.listen(PORTS.smtp, LOOPBACK_HOST);

const app = express();
app.use(cors({ exposedHeaders: ['Content-Length', 'Content-Range'] }));
app.use('/media', createMediaRouter(mediaDirectory));
app.use('/website', createWebsiteRouter());
app.get('/mail', (request, response) => {
  const { to } = request.query;
  response.json(receivedMail.filter((mail) => typeof to !== 'string' || mail.to.includes(to.toLowerCase())));
});
app.listen(PORTS.devServer, LOOPBACK_HOST, (error) => {
  if (error) throw error;
  console.log(`Listening on ${getServiceUrl('devServer')}`);
});
