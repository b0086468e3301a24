.PHONY: start dev test e2e lint typecheck simulate bench ci

start dev test lint typecheck simulate bench:
	npm run $@

e2e:
	npm run test:e2e

ci:
	bash .ci/run
