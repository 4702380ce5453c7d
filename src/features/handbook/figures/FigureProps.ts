export interface FigureProps {
  /** The text alternative for screen readers. */
  description: string;
  width: number;
  /** False while the figure is scrolled out of view or its screen is inactive. */
  isActive: boolean;
}
