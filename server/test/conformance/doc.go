// Package conformance has the production binary sync real email from Dovecot, and judges the result
// through the API. Its tests need the build tag "conformance", dovecot and redis-server.
//
// CORPUS_DIR names the input, by default testdata. It holds:
//
//	mime/*.eml, mime/expected.jsonl            file, and any of subject, fromAddress, attachmentNames, bodyContains
//	threading/*.eml, threading/expected.jsonl  file, messageId, and threadKey, which is equal within a thread
//	quoted-replies.jsonl                       id, text, expectedReplyText
//	html/*.html                                designed emails
package conformance
