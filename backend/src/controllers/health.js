// What a monitor or a load balancer asks.

/** 200 while the server can store a scan, else 503 with the cause. */
export async function health(req, res) {
  try {
    await req.app.locals.checkHealth()
    res.json({ ok: true })
  } catch ({ reason, message }) {
    res.status(503).json({ ok: false, reason, message })
  }
}
