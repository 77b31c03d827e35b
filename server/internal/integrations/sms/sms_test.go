package sms_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/internal/integrations/sms"
)

func buildMessage() sms.Message {
	return sms.Message{To: "+85512345678", Text: "验证码 482193", Code: "482193"}
}

func startGateway(t *testing.T, handler http.HandlerFunc) *sms.Gateway {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return sms.NewGateway(server.URL+"/messages?key=query-secret", "gateway-token")
}

func TestSendPostsDocumentedRequest(t *testing.T) {
	var authorization, body string
	gateway := startGateway(t, func(_ http.ResponseWriter, request *http.Request) {
		content, _ := io.ReadAll(request.Body)
		authorization, body = request.Header.Get("Authorization"), string(content)
	})

	require.NoError(t, gateway.Send(t.Context(), buildMessage()))

	assert.Equal(t, "Bearer gateway-token", authorization)
	assert.JSONEq(t, `{"to":"+85512345678","text":"验证码 482193","code":"482193"}`, body)
}

func TestSendReportsRefusal(t *testing.T) {
	gateway := startGateway(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusPaymentRequired)
	})

	assert.ErrorContains(t, gateway.Send(t.Context(), buildMessage()), "status 402")
}

func TestSendTreatsRedirectAsRefusal(t *testing.T) {
	gateway := startGateway(t, func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path == "/messages" {
			http.Redirect(writer, request, "/sign-in", http.StatusFound)
		}
	})

	assert.ErrorContains(t, gateway.Send(t.Context(), buildMessage()), "status 302")
}

func TestSendToStalledGatewayEndsAtDeadline(t *testing.T) {
	gateway := startGateway(t, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, gateway.Send(ctx, buildMessage()), context.DeadlineExceeded)
}

func TestSendErrorOmitsGatewayURL(t *testing.T) {
	gateway := startGateway(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	err := gateway.Send(t.Context(), buildMessage())

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "query-secret")
}
