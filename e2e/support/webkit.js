/** The system's WebKit, the engine of every iPhone browser, on a display of its own. Its taps are the engine's own. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Builder, By } from 'selenium-webdriver';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { DriverService } from 'selenium-webdriver/remote/index.js';
import { eventually } from './actions.js';
import { PHONE } from './browser.js';

async function startDisplay() {
  const xvfb = spawn('Xvfb', ['-displayfd', '1', '-screen', '0', '1280x1024x24', '-nolisten', 'tcp'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  await once(xvfb, 'spawn');
  const [number] = await once(xvfb.stdout, 'data');
  return { name: `:${String(number).trim()}`, close: () => xvfb.kill() };
}

/** Runs in the page, to give a picker's input to the test. Under automation WebKit closes each picker that it opens. */
function holdOpenedPickers() {
  const hold = (event) => {
    event.stopPropagation();
    event.target.dataset.opened = 'yes';
  };
  document.addEventListener('cancel', hold, { capture: true });
}

/** What a person does, as in actions.js. A control is found by how its name starts. */
function actionsOn(driver, url) {
  /** The last match that shows, which is the one in the topmost sheet. */
  async function find(xpath) {
    for (const element of (await driver.findElements(By.xpath(xpath))).reverse())
      if (await driver.executeScript((node) => node.checkVisibility(), element)) return element;
    throw new Error(`Nothing shows for ${xpath}`);
  }
  const shown = (xpath) => eventually(() => find(xpath));
  const named = (name) => `(starts-with(@aria-label, "${name}") or normalize-space()="${name}")`;

  async function tap(name, role = 'button') {
    const control = `//*[@role="${role}" and not(@aria-disabled="true") and ${named(name)}]`;
    // A sheet takes no taps in its first moment.
    await eventually(async () => {
      const element = await find(control);
      // The driver scrolls only the window, and the app's pages scroll inside it.
      await driver.executeScript((node) => node.scrollIntoView({ block: 'nearest' }), element);
      await element.click();
    });
  }

  const type = async (label, typed) =>
    (await shown(`//*[self::input or self::textarea][@aria-label="${label}"]`)).sendKeys(typed);

  return {
    driver,
    tap,
    type,
    see: (words) => shown(`//*[text()="${words}"]`),

    async signIn({ email, password }) {
      await driver.get(url);
      await tap('Sign in');
      await type('Email', email);
      await type('Password', password);
      await tap('Sign in');
    },

    /** Taps a button that must open a picker, and chooses the file at `path` in it. */
    async choose(name, path) {
      await driver.executeScript(holdOpenedPickers);
      await tap(name);
      const opened = By.css('input[type=file][data-opened]');
      await driver.wait(
        async () => (await driver.findElements(opened)).length > 0,
        10_000,
        `${name} opened no picker`,
      );
      await driver.findElement(opened).sendKeys(path);
    },
  };
}

/** Resolves to a phone-sized window on the server at `url`, with its actions and `close()`. */
export async function launchWebKit(url) {
  const display = await startDisplay();
  const port = await findFreePort('127.0.0.1');
  const service = new DriverService('WebKitWebDriver', {
    port,
    hostname: '127.0.0.1',
    args: [`--port=${port}`, '--host=127.0.0.1'],
    env: { ...process.env, DISPLAY: display.name, TZ: 'UTC', LANG: 'en_US.UTF-8', LANGUAGE: 'en_US' },
  });
  const stop = () => service.kill().finally(display.close);
  try {
    const driver = await new Builder()
      .usingServer(await service.start())
      .forBrowser('MiniBrowser')
      .build();
    await driver.manage().window().setRect(PHONE);
    return { ...actionsOn(driver, url), close: () => driver.quit().finally(stop) };
  } catch (error) {
    await stop();
    throw error;
  }
}
