import { readFile } from 'node:fs/promises';
import type { FileChooser, Locator, Page } from '@playwright/test';
import type {} from '../../dev/automation';
import type { Controls } from '../../dev/controls';
import type { SampleReceiptName } from '../../dev/samples/receipts';
import type { LocalNotification, NotificationChannel } from '../../platform/notifications';

type ChosenFile = Parameters<FileChooser['setFiles']>[0];

/** Runs in the page. Makes each recording hear the audio from its start; returns its duration. */
async function replaceMicrophone(dataUrl: string): Promise<number> {
  const audioContext = new AudioContext();
  const response = await fetch(dataUrl);
  const buffer = await audioContext.decodeAudioData(await response.arrayBuffer());
  navigator.mediaDevices.getUserMedia = () => {
    const source = new AudioBufferSourceNode(audioContext, { buffer });
    const destination = audioContext.createMediaStreamDestination();
    source.connect(destination);
    // The delay lets the recorder start before the first word.
    const leadInSeconds = 0.3;
    source.start(audioContext.currentTime + leadInSeconds);
    return Promise.resolve(destination.stream);
  };
  return buffer.duration * 1000;
}

/** The simulated phone: its settings, camera, microphone, pickers and notifications. */
export class Device {
  constructor(private readonly page: Page) {}

  /** Takes effect at once, before or after launch, and outlives a restart. */
  async setControls(changes: Partial<Controls>): Promise<void> {
    await this.page.evaluate(controls => window.automation.updateControls(controls), changes);
  }

  /** Call after launch. Returns the duration of the WAV file in milliseconds. */
  async feedMicrophone(wavPath: string): Promise<number> {
    const base64 = await readFile(wavPath, 'base64');
    return this.page.evaluate(replaceMicrophone, `data:audio/wav;base64,${base64}`);
  }

  /** Presses `button`, which opens the photo or document picker, and chooses `file` there. */
  async chooseFile(button: Locator, file: ChosenFile): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(file);
  }

  /** Returns a sample receipt as a file for `chooseFile`. */
  async renderReceipt(name: SampleReceiptName): Promise<ChosenFile> {
    const dataUrl = await this.page.evaluate(
      receiptName => window.automation.renderReceiptDataUrl(receiptName),
      name,
    );
    const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
    return { name: `${name}.jpg`, mimeType: 'image/jpeg', buffer };
  }

  /** Presses `button`, which opens the share sheet, and returns the shared content. */
  async readSharedFile(button: Locator): Promise<{ fileName: string; content: string }> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), button.click()]);
    const content = await readFile(await download.path(), 'utf8');
    return { fileName: download.suggestedFilename(), content };
  }

  /** Confirms `value`, as `YYYY-MM-DD` or `HH:MM`, in the open date or time picker. */
  async pickDateOrTime(value: string): Promise<void> {
    await this.page.locator('input[type=date], input[type=time]').fill(value);
    await this.page.getByRole('button', { name: 'Done', exact: true }).last().click();
  }

  getScheduledNotifications(channel: NotificationChannel): Promise<LocalNotification[]> {
    return this.page.evaluate(name => window.automation.getScheduledNotifications(name), channel);
  }

  async pressNotification(channel: NotificationChannel): Promise<void> {
    await this.page.evaluate(name => window.automation.pressNotification(name), channel);
  }
}
