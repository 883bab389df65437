#import "components.typ": *

#let render-line(line) = (
  square(size: 8pt, radius: 1.5pt, stroke: 0.75pt),
  text(size: 10pt, weight: "bold")[#line.quantity ×],
  stack(
    spacing: 6pt,
    text(size: 10pt, weight: "bold", line.title),
    ..line.details.map(((caption, value)) => [#render-caption(caption) #h(2pt) #value]),
  ),
)

#let render-footer(section) = {
  set text(size: 7pt)
  // The heading identifies each further page of a long slip.
  block(width: 100%, stroke: (top: 0.5pt), inset: (top: 7pt))[*#section.heading.* #section.footer]
}

#let render-packing-slip(section) = page(
  ..label-size,
  margin: (rest: 20pt, bottom: 62pt),
  footer: render-footer(section),
  footer-descent: 8pt,
  {
    set text(size: 9pt)
    set block(spacing: 16pt)

    grid(
      columns: (auto, 1fr),
      align: (horizon, horizon + right),
      render-logo(14pt),
      render-field("Packing slip", text(size: 12pt, weight: "bold", section.heading)),
    )
    grid(
      columns: (1fr, 1fr),
      gutter: 12pt,
      ..section.details.map(detail => render-field(..detail)),
    )
    table(
      columns: (auto, auto, 1fr),
      inset: (left: 0pt, right: 8pt, y: 10pt),
      stroke: (_, y) => (top: if y == 0 { 1.5pt } else { 0.5pt }),
      ..section.lines.map(render-line).flatten(),
    )
  },
)
