import type { Point } from '@ferrule/mobile/src/domain/common/geometry';
import type { Locator, Page } from '@playwright/test';

const STEP_COUNT = 12;

/** Reads positions from the rendered drawing, and sends real pointer and touch input to it. */
export class SchemaCanvasDriver {
  constructor(private readonly page: Page) {}

  getBlock(name: string | RegExp = /^block /): Locator {
    return this.getCanvas().getByTestId(typeof name === 'string' ? `block ${name}` : name);
  }

  getLinks(): Locator {
    return this.getCanvas().getByTestId('links').locator('path');
  }

  getCanvas(): Locator {
    return this.page.getByRole('img', { name: 'Schema drawing' });
  }

  /** Returns the centre and size on screen, after the pending animation frames. */
  measureElement(locator: Locator) {
    return locator.evaluate(async (element) => {
      for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2, width, height };
    });
  }

  measureBlock(name: string) {
    return this.measureElement(this.getBlock(name).locator('path').first());
  }

  /** Returns the outline in drawing units, which a pan or zoom does not change. */
  getOutline(name: string): Promise<string | null> {
    return this.getBlock(name).locator('path').first().getAttribute('d');
  }

  async locatePort(name: string, port: number): Promise<Point> {
    await this.measureBlock(name);
    // The block's last path holds one equally long closed outline per port.
    return this.getBlock(name)
      .locator('path')
      .last()
      .evaluate((path: SVGPathElement, portIndex) => {
        const outlineLength = path.getTotalLength() / (path.getAttribute('d')?.match(/M/g)?.length ?? 1);
        const start = path.getPointAtLength((portIndex + 0.1) * outlineLength);
        const opposite = path.getPointAtLength((portIndex + 0.6) * outlineLength);
        const centre = new DOMPoint((start.x + opposite.x) / 2, (start.y + opposite.y) / 2);
        const { x, y } = centre.matrixTransform(path.getScreenCTM() ?? undefined);
        return { x, y };
      }, port - 1);
  }

  async tapBlock(name: string): Promise<void> {
    const { x, y } = await this.measureBlock(name);
    await this.page.mouse.click(x, y);
  }

  async dragPointer(from: Point, to: Point): Promise<void> {
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    await this.page.mouse.move(to.x, to.y, { steps: STEP_COUNT });
    await this.page.mouse.up();
  }

  dragByOffset(from: Point, deltaX: number, deltaY: number): Promise<void> {
    return this.dragPointer(from, { x: from.x + deltaX, y: from.y + deltaY });
  }

  async drawLink(fromName: string, fromPort: number, toName: string, toPort: number): Promise<void> {
    await this.dragPointer(await this.locatePort(fromName, fromPort), await this.locatePort(toName, toPort));
  }
}
