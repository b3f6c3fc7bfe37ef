/** A chat-completions server on loopback, with the real adapter pointed at it for one test. */
import { once } from 'node:events'
import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'
import { chatModelFrom } from '@sunpatch/functions/ai/chatCompletions'
import { onTestFinished } from 'vitest'
import { LOOPBACK } from '../../../dev/ports'
import { serverWith } from './inProcess'

export function completion(content, finishReason = 'stop') {
  const message = { role: 'assistant', content }
  return JSON.stringify({ choices: [{ index: 0, message, finish_reason: finishReason }] })
}

export async function startModelServer(respond, settings = {}) {
  const requests = []
  const server = createServer(async (request, response) => {
    const body = await json(request)
    requests.push({ method: request.method, url: request.url, headers: request.headers, body })
    respond(response, body)
  })
  await once(server.listen(0, LOOPBACK), 'listening')
  onTestFinished(() => {
    server.closeAllConnections()
    server.close()
  })
  const AI_BASE_URL = `http://${LOOPBACK}:${server.address().port}/v1`
  const model = chatModelFrom({ AI_BASE_URL, AI_MODEL: 'test-model', ...settings })
  return { requests, call: serverWith({ model }) }
}
