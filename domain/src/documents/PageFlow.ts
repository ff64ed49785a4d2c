import type { Area, Mark, Size } from './marks';

export const pageMargin = 18;

/** Hands out room down a page, and turns the page when it runs out. */
export class PageFlow {
  readonly pages: Mark[][] = [[]];
  readonly x = pageMargin;
  readonly width: number;
  /** The height that an empty page offers. */
  readonly height: number;
  private used = 0;

  constructor(size: Size) {
    this.width = size.width - 2 * pageMargin;
    this.height = size.height - 2 * pageMargin;
  }

  /** Turns the page unless this much room is left, and says whether it did. */
  reserve(height: number): boolean {
    if (this.used === 0 || this.used + height <= this.height) return false;
    this.pages.push([]);
    this.used = 0;
    return true;
  }

  place(height: number, draw: (area: Area) => Mark[]): void {
    this.reserve(height);
    const { x, width } = this;
    const marks = draw({ x, y: pageMargin + this.used, width, height });
    this.pages[this.pages.length - 1]?.push(...marks);
    this.used += height;
  }

  /** Leaves a gap, except at the top of a page. */
  skip(height: number): void {
    if (this.used > 0) this.used += height;
  }
}
