/** A model reached over the chat-completions protocol, as llama.cpp, Ollama and vLLM serve it. */
import { z } from 'zod/v3'
import type { Model, Question } from './model'
import { UnusableAnswer } from './model'

/** Low enough to keep to the rules, high enough that asking again gives other steps. */
const TEMPERATURE = 0.4
const MAX_ANSWER_TOKENS = 1200

const completion = z.object({
  choices: z
    .array(
      z.object({ finish_reason: z.literal('stop'), message: z.object({ content: z.string() }) }),
    )
    .nonempty(),
})

/** There is no default host: without an address there is no model. */
export function chatModelFrom(settings: Record<string, string | undefined>): Model | undefined {
  if (!settings.AI_BASE_URL) return undefined
  const address = `${settings.AI_BASE_URL.replace(/\/$/, '')}/chat/completions`

  return {
    async answer(question, deadline) {
      const response = await fetch(address, {
        method: 'POST',
        signal: deadline,
        headers: {
          'Content-Type': 'application/json',
          ...(settings.AI_API_KEY && { Authorization: `Bearer ${settings.AI_API_KEY}` }),
        },
        body: JSON.stringify({
          model: settings.AI_MODEL,
          messages: [
            { role: 'system', content: question.instructions },
            { role: 'user', content: userContent(question) },
          ],
          temperature: TEMPERATURE,
          max_tokens: MAX_ANSWER_TOKENS,
          reasoning_effort: settings.AI_REASONING_EFFORT || undefined,
          response_format: {
            type: 'json_schema',
            json_schema: { name: question.job, schema: question.answerFormat },
          },
        }),
      })
      return readAnswer(response)
    },
  }
}

function userContent({ facts, photo }: Question): string | object[] {
  const text = JSON.stringify(facts)
  if (!photo) return text
  const url = `data:${photo.mediaType};base64,${photo.bytes.toString('base64')}`
  return [
    { type: 'image_url', image_url: { url } },
    { type: 'text', text },
  ]
}

async function readAnswer(response: Response): Promise<unknown> {
  const body = await response.text()
  if (!response.ok) throw new UnusableAnswer(`The model server replied ${response.status}`)
  const reply = completion.safeParse(JSON.parse(body))
  if (!reply.success) throw new UnusableAnswer('The reply holds no finished answer')
  return JSON.parse(reply.data.choices[0].message.content)
}
