import { downloadFirstCourse, openDownloads } from '../support/downloadsPage';
import {
  createAccount,
  createChild,
  expect,
  test,
  type Device,
  type OpenDevice,
} from '../support/playwright';

async function openFamilyDevice(openDevice: OpenDevice): Promise<Device> {
  const account = await createAccount();
  await createChild(account);
  return openDevice(account);
}

test('a downloaded workbook opens after an offline relaunch', async ({ openDevice }) => {
  const device = await openFamilyDevice(openDevice);
  const { page } = device;
  await openDownloads(page);
  await page.getByRole('button', { name: 'Download Starter workbook' }).click();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  await device.goOffline();
  await device.relaunch();
  await openDownloads(page);
  await page.getByRole('button', { name: /^Starter workbook/ }).click();

  await expect(page.getByText('Page 1 of 6')).toBeVisible();
});

test('a download that ends early is not saved', async ({ openDevice }) => {
  const { page } = await openFamilyDevice(openDevice);
  await page.route(/\/media\/members\//, async (route) => {
    const body = (await (await route.fetch()).body()).subarray(0, 50_000);
    await route.fulfill({ body, headers: { 'access-control-allow-origin': '*' } });
  });
  await openDownloads(page);

  await page.getByRole('button', { name: 'Download Starter workbook' }).click();

  await expect(page.getByText('The download didn’t finish.')).toBeVisible();
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});

test('a lesson of a downloaded course plays after an offline relaunch', async ({ openDevice }) => {
  const device = await openFamilyDevice(openDevice);
  const { page } = device;
  await downloadFirstCourse(page);

  await device.goOffline();
  await device.relaunch();
  await openDownloads(page);
  await page.getByRole('button', { name: /^Blowing bubbles/ }).click();
  await page.getByRole('button', { name: /stay within reach/ }).click();

  const getPositionSec = () => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(getPositionSec).toBeGreaterThan(0.5);
});
