/** A picture of a painted pillar, as a data URI. */
export function baySign(bay: string, isLit = true): string {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="0 0 300 400">
      <rect width="300" height="400" fill="#4B5360"/>
      <rect y="310" width="300" height="90" fill="#343A45"/>
      <rect x="60" width="180" height="350" fill="#7D8695"/>
      <rect x="80" y="155" width="140" height="90" fill="#E8C140"/>
      <text x="150" y="220" font-family="sans-serif" font-size="56" font-weight="bold"
        text-anchor="middle" fill="#22262E">${bay}</text>
      <rect width="300" height="400" opacity="${isLit ? 0 : 0.4}"/>
    </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg.trim())}`;
}
