#import "components.typ": *

#let render-notice(section) = page(..label-size, margin: 28pt, align(center + horizon, stack(
  spacing: 20pt,
  render-logo(14pt),
  text(size: 16pt, weight: "bold", section.heading),
  section.text,
)))
