#let label-size = (width: 4in, height: 6in)

#let render-caption(caption, size: 6.5pt, fill: black) = text(
  upper(caption),
  size: size,
  weight: "bold",
  tracking: 0.04em,
  fill: fill,
)

#let render-field(caption, value, ..caption-style) = stack(
  spacing: 0.65em,
  render-caption(caption, ..caption-style),
  value,
)

#let render-lines(lines) = lines.join(linebreak())

#let render-logo(size, fill: black) = {
  let mark = read("logo.svg").replace("currentColor", fill.to-hex())
  grid(
    columns: 2,
    column-gutter: size * 0.35,
    align: horizon,
    image(bytes(mark), height: size * 1.1), text(size: size, weight: "bold")[Fanfold],
  )
}

#let render-barcode(barcode, module-width: 2pt, height: 48pt) = layout(container => {
  // Scanners need a quiet zone of 10 modules on each side.
  let module-count = barcode.modules.len()
  let module-width = calc.min(module-width, container.width / (module-count + 20))
  let outlines = for bar in barcode.modules.matches(regex("1+")) {
    let (start-x, end-x) = (bar.start * module-width, bar.end * module-width)
    let corners = ((end-x, 0pt), (end-x, height), (start-x, height))
    (curve.move((start-x, 0pt)), ..corners.map(curve.line))
  }
  set align(center)
  block(width: 100%, stack(
    spacing: 5pt,
    curve(fill: black, ..outlines),
    text(weight: "bold", barcode.text),
  ))
})

// Sets `body` in the largest font size, up to `max-size`, at which it fits its container.
#let shrink-to-fit(body, max-size) = layout(container => {
  let size = max-size
  while measure(text(size: size, body), width: container.width).height > container.height {
    size *= 0.95
  }
  text(size: size, body)
})
